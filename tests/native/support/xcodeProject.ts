import { parse } from '@bacons/xcode/json';
import path from 'node:path';
import { readText } from './sourceFiles';

export const PROJECT_SOURCE = readText('ios/Unlatch.xcodeproj/project.pbxproj');

const project = parse(PROJECT_SOURCE);
export const objectsById = project.objects;

/** Joins the `path` of the object and of its enclosing groups. */
function resolvePath(id: string): string {
  const parentId = Object.keys(objectsById).find(candidateId =>
    objectsById[candidateId].children?.includes(id),
  );
  const parentPath = parentId ? resolvePath(parentId) : 'ios';
  return path.posix.join(parentPath, objectsById[id].path ?? '');
}

export function getTarget(name: string) {
  return objectsById[project.rootObject].targets
    .map(id => objectsById[id])
    .find(target => target.name === name);
}

/** Returns the settings of each build configuration. */
export function getBuildSettings(targetName: string) {
  const list = objectsById[getTarget(targetName).buildConfigurationList];
  return list.buildConfigurations.map(id => objectsById[id].buildSettings);
}

/** Returns sorted paths. A localized resource yields one path for each language. */
export function getPhaseFiles(targetName: string, phaseType: string): string[] {
  const phase = getTarget(targetName)
    .buildPhases.map(id => objectsById[id])
    .find(({ isa }) => isa === phaseType);
  return phase.files
    .map(buildFileId => objectsById[buildFileId].fileRef)
    .flatMap(id => objectsById[id].children ?? [id])
    .map(resolvePath)
    .sort();
}
