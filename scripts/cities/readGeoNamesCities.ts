import { readFileSync } from 'node:fs';

export type GeoNamesCity = {
  name: string;
  alternateNames: string[];
  latitude: number;
  longitude: number;
  featureCode: string;
  countryCode: string;
  regionCode: string;
  population: number;
};

const COLUMN_COUNT = 19;

/** Reads a tab-separated GeoNames dump such as cities500.txt. */
export function readGeoNamesCities(dumpPath: string): GeoNamesCity[] {
  const lines = readFileSync(dumpPath, 'utf8').trimEnd().split('\n');
  return lines.map((line, lineIndex) => {
    const columns = line.split('\t');
    if (columns.length !== COLUMN_COUNT) {
      throw new Error(
        `line ${lineIndex + 1} of ${dumpPath} has ${columns.length} columns, not ${COLUMN_COUNT}`,
      );
    }
    return {
      name: columns[1],
      alternateNames: columns[3].split(','),
      latitude: Number(columns[4]),
      longitude: Number(columns[5]),
      featureCode: columns[7],
      countryCode: columns[8],
      regionCode: columns[10],
      population: Number(columns[14]),
    };
  });
}
