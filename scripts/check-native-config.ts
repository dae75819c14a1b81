// Prebuilds the app offline in a temporary directory and checks the generated native projects.
// It needs no SDK. Run with `npx tsx scripts/check-native-config.ts`.
import { after } from 'node:test';
import { checkAndroid } from './check-native-config/android';
import { checkAssistedModeBuilds, checkAssistedModeSources } from './check-native-config/assistedMode';
import { checkIos } from './check-native-config/ios';
import { prebuildProject } from './check-native-config/project';

const project = prebuildProject('on');
const projectWithoutAssistedMode = prebuildProject('off');

after(() => {
  project.delete();
  projectWithoutAssistedMode.delete();
});

checkAndroid(project);
checkIos(project);
checkAssistedModeBuilds(project, projectWithoutAssistedMode);
checkAssistedModeSources();
