import { build } from 'esbuild';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import workspaceManifest from './package.json';

const NODE_MAJOR_VERSION = '22';

/**
 * Writes a functions package to `outputDirectory`. A deployment uploads only that directory, so
 * workspace code is bundled and registry packages are listed with their exact versions.
 */
export async function bundleFunctions(
  entryPoint: string,
  outputDirectory: string,
): Promise<void> {
  const dependencies = Object.fromEntries(
    Object.entries(workspaceManifest.dependencies).filter(
      ([name]) => !name.startsWith('@unlatch/'),
    ),
  );
  await build({
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    external: Object.keys(dependencies),
  });
  const manifest = {
    private: true,
    main: 'index.js',
    engines: { node: NODE_MAJOR_VERSION },
    dependencies,
  };
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify(manifest, null, 2),
  );
}
