// The project's document format. To change it: raise PROJECT_FORMAT_VERSION, add a migration here, and add a
// saved package of the new version to test/fixtures/.
import type { DocumentFormat } from '../storage/documentFormat';
import { PROJECT_FORMAT_VERSION, projectSchema, type Project } from './schema';
import { repairProject } from './validation';

export const PROJECT_FORMAT: DocumentFormat<Project> = {
  label: 'project',
  version: PROJECT_FORMAT_VERSION,
  schema: projectSchema,
  migrations: {},
  repairDocument: repairProject,
};
