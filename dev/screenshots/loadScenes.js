import { readdir } from 'node:fs/promises';

const SCENES_DIRECTORY = new URL('./scenes/', import.meta.url);

/**
 * Loads the `scenes` export of each file in scenes/, and keeps those whose name contains one of
 * `filters`. A file that fails to load is reported in `loadErrors` and does not stop the others.
 */
export async function loadScenes(filters) {
  const scenes = [];
  const loadErrors = [];
  const fileNames = (await readdir(SCENES_DIRECTORY)).filter((name) => name.endsWith('.js'));
  for (const fileName of fileNames) {
    try {
      scenes.push(...(await import(new URL(fileName, SCENES_DIRECTORY))).scenes);
    } catch (error) {
      loadErrors.push(`scenes/${fileName} did not load: ${error.message}`);
    }
  }

  const names = scenes.map(({ name }) => name);
  const duplicateName = names.find((name, index) => names.indexOf(name) !== index);
  if (duplicateName) {
    loadErrors.push(`Two scenes are named "${duplicateName}".`);
  }
  const isSelected = ({ name }) =>
    filters.length === 0 || filters.some((filter) => name.includes(filter));
  return { scenes: scenes.filter(isSelected), loadErrors };
}
