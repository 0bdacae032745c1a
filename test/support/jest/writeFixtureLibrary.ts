import { buildFixtureLibrary } from '../../fixtures/library/buildFixtureLibrary';

void buildFixtureLibrary(process.argv[2]!);
