import { readdirSync } from 'node:fs';

const SCENE_DIRECTORY = new URL('../scenes/', import.meta.url);

/**
 * Returns every screen state as `{ name, showScene(app) }`. Each file in e2e/scenes exports
 * `scenes`, which maps a state's name to the function that brings the app into it.
 */
export async function loadScenes() {
  const sceneLists = readdirSync(SCENE_DIRECTORY).map(async (fileName) => {
    const { scenes } = await import(new URL(fileName, SCENE_DIRECTORY));
    const prefix = fileName.replace('.js', '');
    return Object.entries(scenes).map(([name, showScene]) => ({
      name: `${prefix}-${name}`,
      showScene,
    }));
  });
  return (await Promise.all(sceneLists)).flat();
}
