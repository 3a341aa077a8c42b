import { writeFileSync } from 'node:fs';
import { program } from 'commander';
import { writeGazetteerFile } from '../gazetteerFile.js';
import { buildGazetteer } from './buildGazetteer.js';
import { formatLocalitiesModule, formatServiceAreaModule } from './phoneModules.js';
import { readSources } from './sources.js';

const PHONE_DIRECTORY = new URL('../../core/localities/', import.meta.url);

function countContents(localities) {
  const features = localities.flatMap((locality) => locality.features);
  const streets = features.filter((feature) => !feature.isSite);
  const locatedStreets = streets.filter((street) => street.points.length > 0);
  return {
    localities: localities.length,
    populatedLocalities: localities.filter(({ population }) => population > 0).length,
    streets: streets.length,
    locatedStreets: locatedStreets.length,
    locatedStreetsWithEnglishName: locatedStreets.filter((street) => street.nameEn).length,
    houses: streets.reduce((count, street) => count + street.houses.length, 0),
    sites: features.length - streets.length,
  };
}

program
  .name('npm run build:gazetteer --')
  .description('Rebuild geocoder/data/ and the generated modules in core/localities/.')
  .argument('<source-directory>', 'the gzipped source files listed in docs/geocoding.md')
  .action((sourceDirectory) => {
    const sources = readSources(sourceDirectory);
    const localities = buildGazetteer(sources);
    writeGazetteerFile(localities);
    writeFileSync(
      new URL('localities.generated.js', PHONE_DIRECTORY),
      formatLocalitiesModule(localities),
    );
    writeFileSync(
      new URL('serviceArea.generated.js', PHONE_DIRECTORY),
      formatServiceAreaModule(sources.serviceArea),
    );
    console.table(countContents(localities));
  })
  .parse();
