// The built website loads each route on demand, as `asyncRoutes` in the Expo config declares.
export const routeContext =
  process.env.NODE_ENV === 'production'
    ? require.context('../app', true, /^\.\/(?!\+native-intent).*\.js$/, 'lazy')
    : require.context('../app', true, /^\.\/(?!\+native-intent).*\.js$/);
