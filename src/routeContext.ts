/** The route modules. `require.context` exists only in Metro, so it has a module to itself. */
export const routeContext = require.context('./app');
