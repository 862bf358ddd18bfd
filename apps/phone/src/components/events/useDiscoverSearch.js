import { useState } from 'react';
import useMe from '../../hooks/useMe';
import { DEFAULT_FILTERS } from './EventFilterSheet';

const DEFAULT_CRITERIA = { ...DEFAULT_FILTERS, q: '', type: null };

const omitUnset = (params) => Object.fromEntries(
  Object.entries(params).filter(([, value]) => value),
);

/** The state of Discover. `params` is its query for `GET /events`, and is `{}` by default. */
export default function useDiscoverSearch() {
  const me = useMe();
  const [criteria, setCriteria] = useState(DEFAULT_CRITERIA);
  const [customArea, setCustomArea] = useState(null);
  const [clearCount, setClearCount] = useState(0);

  const home = { label: me.homeLabel, lat: me.homeLat, lng: me.homeLng };
  const area = customArea ?? { place: home, radiusKm: me.radiusKm };
  const { lat, lng } = area.place;
  // The server defaults to the home point, which therefore never has to appear in a URL.
  const pointParams = lat === home.lat && lng === home.lng ? {} : { lat, lng };
  const areaParams = customArea ? { ...pointParams, radiusKm: area.radiusKm } : {};
  const criteriaParams = omitUnset(criteria);

  return {
    params: { ...criteriaParams, ...areaParams },
    criteria,
    hasCriteria: Object.keys(criteriaParams).length > 0,
    changeCriteria: (changes) => setCriteria((current) => ({ ...current, ...changes })),
    clearCriteria: () => {
      setCriteria(DEFAULT_CRITERIA);
      setClearCount(clearCount + 1);
    },
    clearCount,
    area,
    isHomeArea: customArea === null,
    setArea: setCustomArea,
  };
}
