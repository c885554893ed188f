/** A point so many metres east and north of a spot on the equator. */
export const at = (east, north) => ({
  lng: east / 111_195,
  lat: north / 111_195,
});

export const way = (tags, ...points) => ({
  type: 'Feature',
  properties: { highway: 'residential', ...tags },
  geometry: {
    type: 'LineString',
    coordinates: points.map(([east, north]) => {
      const { lng, lat } = at(east, north);
      return [lng, lat];
    }),
  },
});

export const roadFile = (...features) =>
  JSON.stringify({ type: 'FeatureCollection', features });

/** A block whose south side is 1,000 m long; the way round is 1,600 m. */
export const block = (southTags = {}) => [
  way({ name: 'South Street', ...southTags }, [0, 0], [1000, 0]),
  way({ name: 'West Street' }, [0, 0], [0, 300]),
  way({ name: 'North Street' }, [0, 300], [1000, 300]),
  way({ name: 'East Street' }, [1000, 300], [1000, 0]),
];
