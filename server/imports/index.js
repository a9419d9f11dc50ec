import { importNextBatch, startImport, uploadImport } from './importCommands.js';
import { listImportIssues, previewImport } from './importQueries.js';

export const commands = { uploadImport, startImport, importNextBatch };
export const queries = { previewImport, listImportIssues };
