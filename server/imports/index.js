import { importNextBatch, startImport, stopImport, uploadImport } from './importCommands.js';
import { listImportIssues, previewImport } from './importQueries.js';

export const commands = { uploadImport, startImport, importNextBatch, stopImport };
export const queries = { previewImport, listImportIssues };
