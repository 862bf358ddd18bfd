import {
  getKmPerPoint, getScaleBar, toCoordinates, toScreenPoint, toWorldPoint,
} from '../../src/components/map/projection';

describe('map projection', () => {
  it('should project 0°, 0° to the centre of the world', () => {
    expect(toWorldPoint({ lat: 0, lng: 0 })).toEqual({ x: 0.5, y: 0.5 });
  });

  it('should project London into Web Mercator tile 10/511/340', () => {
    const { x, y } = toWorldPoint({ lat: 51.5074, lng: -0.1278 });
    expect([Math.floor(x * 1024), Math.floor(y * 1024)]).toEqual([511, 340]);
  });

  it('should project a pole to the edge of the world, not to infinity', () => {
    expect(toWorldPoint({ lat: 90, lng: 0 }).y).toBeCloseTo(0, 3);
  });

  it.each([[33.50921, -111.89903], [-36.85, 174.76], [69.65, 18.96]])('should round-trip %d, %d', (lat, lng) => {
    expect(toCoordinates(toWorldPoint({ lat, lng })))
      .toEqual({ lat: expect.closeTo(lat, 8), lng: expect.closeTo(lng, 8) });
  });

  it.each([[1.25, -90], [-0.25, 90]])('should wrap x = %d to longitude %d', (x, expectedLng) => {
    expect(toCoordinates({ x, y: 0.5 }).lng).toBe(expectedLng);
  });

  it('should position a point just across the antimeridian next to the centre', () => {
    const viewport = {
      ...toWorldPoint({ lat: 0, lng: 179.5 }), zoom: 6, width: 400, height: 600,
    };
    expect(toScreenPoint(viewport, toWorldPoint({ lat: 0, lng: -179.5 })))
      .toEqual({ x: expect.closeTo(245.51, 1), y: 300 });
  });

  it('should cover half the ground per point at 60° that it does at the equator', () => {
    expect(getKmPerPoint({ ...toWorldPoint({ lat: 0, lng: 0 }), zoom: 0 })).toBeCloseTo(156.37, 1);
    expect(getKmPerPoint({ ...toWorldPoint({ lat: 60, lng: 0 }), zoom: 0 })).toBeCloseTo(78.18, 1);
  });

  it('should size the scale bar to the longest round distance that fits', () => {
    expect(getScaleBar({ x: 0.5, y: 0.5, zoom: 9 }, 80))
      .toEqual({ km: 20, width: expect.closeTo(65.49, 1) });
  });
});
