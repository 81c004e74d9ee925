import path from 'node:path';
import { buildCompanion } from './buildCompanion';

const outputDirectory = path.join(__dirname, '..', 'build', 'companion');

void buildCompanion(outputDirectory).then(() =>
  console.log(`Built the companion in ${outputDirectory}`),
);
