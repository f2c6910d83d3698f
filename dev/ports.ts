export const PREVIEW_PORT = portFrom('PREVIEW_PORT', 8081);
export const API_PORT = portFrom('API_PORT', 8787);

function portFrom(variable: string, defaultPort: number): number {
  const { env } = process;
  const port = Number(env[variable] || defaultPort);
  if (Number.isInteger(port) && port >= 1 && port <= 65_535) return port;

  console.error(`${variable} must be a port number, not "${env[variable]}".`);
  process.exit(1);
}
