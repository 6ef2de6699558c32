// Hermes has no `crypto`, which uuid needs.
import 'react-native-get-random-values';
import { page } from '@sqo/typeset/page';
import { AppRegistry } from 'react-native';
import { defaultServerUrl, name } from './app.json';
import { App } from './src/App';
import { HiddenPage } from './src/native/HiddenPage';
import { PageRunner } from './src/native/pageRunner';
import { createPlatform } from './src/native/platform';

const runner = new PageRunner();
const platform = createPlatform(runner, defaultServerUrl);

function Root() {
  return (
    <>
      <HiddenPage html={page} runner={runner} />
      <App platform={platform} />
    </>
  );
}

AppRegistry.registerComponent(name, () => Root);
