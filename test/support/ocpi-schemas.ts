import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020';

/** Checks bodies against the official schemas of one version, in the data's `ocpi` folder. */
export function officialSchemas(folder: string, version: string) {
  return (file: string, name: string, bodies: unknown[]) => {
    const path = join(folder, 'openapi', version, `${file}.json`);
    const { components } = JSON.parse(readFileSync(path, 'utf8'));
    const ajv = addFormats(
      new Ajv({ strict: false, logger: false, allErrors: true, verbose: true }),
    );
    const validate = ajv.compile({ components, $ref: `#/components/schemas/${name}` });
    if (bodies.length === 0) throw new Error(`There is no ${name} to check`);
    return bodies
      .flatMap((body) => (validate(body) ? [] : validate.errors!))
      .map(({ instancePath, message, data }) => ({ at: name + instancePath, message, data }));
  };
}
