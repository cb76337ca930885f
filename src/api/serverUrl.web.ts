const port = process.env.EXPO_PUBLIC_SERVER_PORT;

/** The server that served this page, unless the build names another port on that host. */
export const SERVER_URL = port ? `${location.protocol}//${location.hostname}:${port}` : location.origin;
