export * from './commands.js';
export * from './events.js';
export * from './panels.js';
export * from './push.js';
export * from './users.js';
