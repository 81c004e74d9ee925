import * as z from 'zod';
import deploymentJson from './deployment.json';

export type DeploymentValues = typeof deploymentJson;
export type FirebaseConfig = DeploymentValues['firebase'];
export type ProductIds = DeploymentValues['productIds'];

const identifierSchema = z
  .string()
  .trim()
  .min(1, 'is not set')
  .regex(/^[\w.-]+$/, 'may contain only letters, digits, ".", "_" and "-"');

const httpsUrlSchema = z
  .string()
  .trim()
  .min(1, 'is not set')
  .pipe(z.url({ protocol: /^https$/, error: 'is not an https URL' }));

export class DeploymentConfigError extends Error {
  override name = 'DeploymentConfigError';
}

/**
 * Validates each value at its point of use, so that a feature works without the values of another.
 * Each getter throws DeploymentConfigError for a missing or malformed value.
 */
export function createDeploymentConfig(values: DeploymentValues) {
  function parseValue<Section extends keyof DeploymentValues>(
    section: Section,
    key: keyof DeploymentValues[Section] & string,
    schema: z.ZodType<string> = identifierSchema,
  ): string {
    const result = schema.safeParse(values[section][key]);
    if (!result.success) {
      throw new DeploymentConfigError(
        `deployment.json: ${section}.${key} ${result.error.issues[0]?.message}`,
      );
    }
    return result.data;
  }

  return {
    /** False in a Wi-Fi-only deployment. */
    hasFirebaseConfig: (): boolean =>
      Object.values(values.firebase).some(value => value !== ''),

    getFirebaseConfig: (): FirebaseConfig => ({
      projectId: parseValue('firebase', 'projectId'),
      apiKey: parseValue('firebase', 'apiKey'),
      functionsRegion: parseValue('firebase', 'functionsRegion'),
    }),

    getProductIds: (): ProductIds => ({
      monthly: parseValue('productIds', 'monthly'),
      yearly: parseValue('productIds', 'yearly'),
    }),

    getLinkUrl: (name: keyof DeploymentValues['links']): string =>
      parseValue('links', name, httpsUrlSchema),
  };
}

export const deploymentConfig = createDeploymentConfig(deploymentJson);
