import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { World } from '../preview/world';
import type { Scene } from './scene';

const SCENES_FOLDER = join(__dirname, 'scenes');

const OTHER_SIZES: Record<string, Partial<World>> = {
  small: { device: 'smallPhone' },
  tablet: { device: 'tablet' },
  'tablet-wide': { device: 'tablet', landscape: true },
};

function atOtherSizes(scene: Scene): Scene[] {
  return Object.entries(OTHER_SIZES).map(([size, screen]) => ({
    ...scene,
    name: `${scene.name}.${size}`,
    world: { ...scene.world, ...screen },
  }));
}

/** Every scene at each of its sizes, named FEATURE-SCENE or FEATURE-SCENE.SIZE. */
export function listShots(): Scene[] {
  return readdirSync(SCENES_FOLDER)
    .filter(file => file.endsWith('.ts'))
    .flatMap(file => {
      const scenes: Scene[] = require(join(SCENES_FOLDER, file)).scenes;
      return scenes.map(scene => ({
        ...scene,
        name: `${basename(file, '.ts')}-${scene.name}`,
      }));
    })
    .flatMap(scene => [scene, ...(scene.everySize ? atOtherSizes(scene) : [])]);
}
