import { loadE2eEnvironment } from '../../dev/scripts/environment';

const { DEV_HOST, API_PORT, METRO_PORT } = loadE2eEnvironment();

export const APP_ORIGIN = `http://${DEV_HOST}:${METRO_PORT}`;
export const API_ORIGIN = `http://${DEV_HOST}:${API_PORT}`;
