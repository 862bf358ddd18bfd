import { describe, expect, it } from 'vitest';
import findNearestPlace from '../../services/places/places.nearest.service.js';
import searchPlaces from '../../services/places/places.search.service.js';

const findBestMatch = async (text) => (await searchPlaces(text))[0];

describe('city search', () => {
  it.each([
    ['scottsdale az', 'Scottsdale, Arizona, United States'],
    ['  SCOTTSDALE,AZ 85251, U.S.A. ', 'Scottsdale, Arizona, United States'],
    ['scottsdale australia', 'Scottsdale, Tasmania, Australia'],
    ['Portland', 'Portland, Oregon, United States'],
    ['Portland, Maine', 'Portland, Maine, United States'],
    ['portland me', 'Portland, Maine, United States'],
    ['london on', 'London, Ontario, Canada'],
    ['sydney nsw', 'Sydney, New South Wales, Australia'],
    ['st. andrews uk', 'Saint Andrews, Scotland, United Kingdom'],
    ['St Andrews', 'Saint Andrews, Scotland, United Kingdom'],
    ['saint andrews, fife', 'Saint Andrews, Scotland, United Kingdom'],
    ['ft myers', 'Fort Myers, Florida, United States'],
    ['zurich', 'Zürich, Switzerland'],
    ['sao paulo', 'São Paulo, Brazil'],
    ['München', 'Munich, Bavaria, Germany'],
    ['東京', 'Tokyo, Japan'],
    ['vegas', 'Las Vegas, Nevada, United States'],
    ['phoe', 'Phoenix, Arizona, United States'],
    ['san fr', 'San Francisco, California, United States'],
    ['pebble beach', 'Pebble Beach, California, United States'],
    ['Lahinch, Co. Clare', 'Lahinch, Munster, Ireland'],
  ])('should read "%s" as %s', async (text, label) => {
    expect((await findBestMatch(text)).label).toBe(label);
    expect((await findBestMatch(label)).label).toBe(label);
  });

  it("should rank a town's own name above a larger city's alias", async () => {
    const names = (await searchPlaces('roma')).map(({ name }) => name);
    expect(names[0]).toBe('Roma');
    expect(names.indexOf('Rome')).toBe(names.lastIndexOf('Roma') + 1);
  });

  it('should keep finding a Saint while the word is half typed', async () => {
    expect((await findBestMatch('sain')).name).toBe('Saint Petersburg');
  });

  it.each(['qqzzxx', '?!', 'scottsdale france'])('should find nothing for "%s"', async (text) => {
    expect(await searchPlaces(text)).toEqual([]);
  });
});

describe('the nearest place', () => {
  it.each([
    ['the Old Course', 56.343, -2.803, 'Saint Andrews'],
    ['a suburb that is a city of its own', 33.4942, -111.9261, 'Scottsdale'],
    ['a district of a city', 47.4, 8.54, 'Zürich'],
    ['a small golf town beside a larger one', 36.5664, -121.9466, 'Pebble Beach'],
    ['a point across the antimeridian', -16.8, -179.99, 'Labasa'],
  ])('should name the town for %s', async (_where, lat, lng, name) => {
    expect((await findNearestPlace({ lat, lng })).name).toBe(name);
  });
});
