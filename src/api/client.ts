import axios, { type AxiosRequestConfig } from 'axios';

export const httpClient = axios.create({ timeout: 15_000 });

export async function sendRequest<Result>(
  request: AxiosRequestConfig,
  overrides?: AxiosRequestConfig,
): Promise<Result> {
  const response = await httpClient.request<Result>({ ...request, ...overrides });
  return response.data;
}
