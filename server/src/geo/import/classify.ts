import { requiredText } from '@doorpost/domain';
import type { GeoFeature, Geometry } from '../../db/tables/geo';
import { centreOf } from '../geometry';
import { partsOf, type SourceFeature } from './sourceFeature';
import { TAG_RULES } from './tagRules';

type ReadTag = (key: string) => string | null;

// OpenStreetMap's own limit.
const tagValueSchema = requiredText('a tag', 255);

function tagsOf({ properties }: SourceFeature): ReadTag {
  return key => {
    const value = properties?.[key];
    const isText = typeof value === 'string' || typeof value === 'number';
    return isText ? (tagValueSchema.safeParse(`${value}`).data ?? null) : null;
  };
}

function asMapFeature(geometry: Geometry, tag: ReadTag): GeoFeature | null {
  const match = TAG_RULES[geometry.type].find(({ key, values }) =>
    values.test(tag(key) ?? ''),
  );
  const isUnderground =
    tag('location') === 'underground' ||
    ['yes', 'culvert'].includes(tag('tunnel') ?? '');
  if (!match || isUnderground) {
    return null;
  }
  return {
    kind: match.kind,
    name: tag('name'),
    street: null,
    postcode: null,
    town: null,
    geometry,
  };
}

function asHouse(geometry: Geometry, tag: ReadTag): GeoFeature | null {
  const number = tag('addr:housenumber');
  if (!number || geometry.type === 'LineString') {
    return null;
  }
  return {
    kind: 'house',
    name: number,
    street: tag('addr:street') ?? tag('addr:place'),
    postcode: tag('addr:postcode'),
    town: tag('addr:city'),
    // A door is in a building's wall, however far from its middle. Grounds, though, would
    // swallow the houses that stand on them.
    geometry: tag('building') ? geometry : centreOf(geometry),
  };
}

/** What Doorpost keeps of a feature: something to draw, an address, both or nothing. */
export function classify(source: SourceFeature): GeoFeature[] {
  const tag = tagsOf(source);
  return partsOf(source)
    .flatMap(part => [asMapFeature(part, tag), asHouse(part, tag)])
    .filter(feature => feature !== null);
}
