import {
  fitCamera, getLayerTransform, panCamera, zoomCamera,
} from '../../src/components/map/camera';
import { getKmPerPoint, toScreenPoint } from '../../src/components/map/projection';

const SIZE = { width: 400, height: 600 };
const CAMERA = { x: 0.25, y: 0.375, zoom: 8 };
const SCOTTSDALE = { lat: 33.5, lng: -111.9 };

describe('map camera', () => {
  it('should fit the diameter into the shorter side', () => {
    expect(getKmPerPoint(fitCamera(SCOTTSDALE, 40, SIZE)) * SIZE.width).toBeCloseTo(80);
  });

  it('should not fit closer than the maximum zoom', () => {
    expect(fitCamera(SCOTTSDALE, 1, SIZE).zoom).toBe(11);
  });

  it('should pan by screen points', () => {
    const viewport = { ...panCamera(CAMERA, 30, -50), ...SIZE };
    expect(toScreenPoint(viewport, CAMERA)).toEqual({ x: 170, y: 350 });
  });

  it('should not pan beyond the top of the world', () => {
    expect(panCamera(CAMERA, 0, -1e9).y).toBe(0);
  });

  it.each([1, -2, 0.3, 20])('should keep the focal point fixed when zooming by %d', (zoomDelta) => {
    const focalWorldPoint = panCamera(CAMERA, 120, -80);
    const viewport = { ...zoomCamera(CAMERA, zoomDelta, 120, -80), ...SIZE };
    expect(toScreenPoint(viewport, focalWorldPoint))
      .toEqual({ x: expect.closeTo(320), y: expect.closeTo(220) });
  });

  it.each([[20, 11], [-20, 2]])('should clamp a zoom by %d to %d', (zoomDelta, expectedZoom) => {
    expect(zoomCamera(CAMERA, zoomDelta, 0, 0).zoom).toBe(expectedZoom);
  });

  it('should transform the rendered layer to follow a pan and a zoom', () => {
    const liveCamera = zoomCamera(panCamera(CAMERA, 30, -50), 1, 0, 0);
    expect(getLayerTransform(CAMERA, liveCamera))
      .toEqual({ translateX: -60, translateY: 100, scale: 2 });
  });
});
