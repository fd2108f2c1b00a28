import { writeFileSync } from 'node:fs';
import { countryNames, provinceNames } from './names';
import { cutOverviewTiles } from './tiles';

const FILE = 'src/assets/map/overview.json';

const overview = JSON.stringify({
  ...cutOverviewTiles(),
  countries: countryNames(),
  provinces: provinceNames(),
});
writeFileSync(FILE, `${overview}\n`);
console.log(`Wrote ${FILE}: ${Math.round(overview.length / 1000)} KB`);
