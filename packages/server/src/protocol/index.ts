export * from './commands.js';
export * from './messages.js';
export * from './reports.js';
