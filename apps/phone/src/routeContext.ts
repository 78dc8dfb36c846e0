/** The route modules. `require.context` is a feature of Metro. */
export const routeContext = require.context('./app', true, /\.tsx?$/);
