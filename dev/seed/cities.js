const city = (name, region, country, lat, lng, timeZone) => ({
  name, label: `${name}, ${region}`, country, lat, lng, timeZone,
});

export const CITIES = {
  scottsdale: city('Scottsdale', 'Arizona, United States', 'US', 33.51, -111.9, 'America/Phoenix'),
  austin: city('Austin', 'Texas, United States', 'US', 30.27, -97.74, 'America/Chicago'),
  charlotte: city('Charlotte', 'North Carolina, United States', 'US', 35.23, -80.84, 'America/New_York'),
  edinburgh: city('Edinburgh', 'Scotland, United Kingdom', 'GB', 55.95, -3.2, 'Europe/London'),
};
