// It has its own entry point, because the phone reads the file as an asset.
export { default as townList } from './towns.json' with { type: 'json' };
