import type { FeatureKind, Geometry } from '../../db/tables/geo';

/** An OpenStreetMap key, those of its values that count, and what they make a feature. */
interface TagRule {
  kind: FeatureKind;
  key: string;
  values: RegExp;
}

const rule = (kind: FeatureKind, key: string, values: RegExp): TagRule => ({
  kind,
  key,
  values,
});

const ANYTHING_BUT_NO = /^(?!no$)./;

/**
 * The first rule that matches wins. osmium writes a closed way both as a line and as a polygon,
 * so having rules for each shape also keeps the one of the two that fits the tags.
 */
export const TAG_RULES: Record<Geometry['type'], TagRule[]> = {
  Point: [rule('town', 'place', /^(city|town|village)$/)],
  LineString: [
    rule('mainRoad', 'highway', /^(motorway|trunk|primary|secondary)$/),
    rule('street', 'highway', /^(tertiary|residential|unclassified|road)$/),
    rule('street', 'highway', /^(living_street|\w+_link)$/),
    rule('lane', 'highway', /^(service|pedestrian|track|busway)$/),
    rule('path', 'highway', /^(footway|path|cycleway|bridleway|steps)$/),
    rule('railway', 'railway', /^(rail|light_rail|narrow_gauge)$/),
    rule('stream', 'waterway', /^(river|canal|stream)$/),
    rule('coast', 'natural', /^coastline$/),
  ],
  Polygon: [
    rule('building', 'building', ANYTHING_BUT_NO),
    rule('water', 'natural', /^water$/),
    rule('water', 'waterway', /^(riverbank|dock)$/),
    rule('water', 'landuse', /^(reservoir|basin)$/),
    rule('green', 'leisure', /^(park|garden|pitch|playground|golf_course)$/),
    rule('green', 'landuse', /^(forest|grass|meadow|orchard|vineyard)$/),
    rule('green', 'landuse', /^(allotments|cemetery|village_green)$/),
    rule('green', 'natural', /^(wood|scrub|heath|grassland)$/),
  ],
};
