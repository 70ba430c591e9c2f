import axios from 'axios';

import { config } from '@/constants/config';

/** Calls the routes of server/dev/urls.py. */
export const devClient = axios.create({ baseURL: `${config.apiUrl}/dev` });
