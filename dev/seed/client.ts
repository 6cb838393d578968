import axios, { type AxiosInstance } from 'axios'
import sharp from 'sharp'
import type { Schemas } from '@/api/types'
import { queryDatabase } from '../services/database'
import { DEMO_PASSWORD } from './logins'

export interface SeedClient {
  http: AxiosInstance
  user: Schemas['User']
  token: string
}

/** Signs up through the API, then marks the address as verified. */
export async function signUpDemoUser(
  apiUrl: string,
  databaseUrl: string,
  { email, name }: { email: string; name: string },
): Promise<SeedClient> {
  const body = { email, display_name: name, password: DEMO_PASSWORD, default_currency: 'GBP' }
  const { data } = await axios.post<Schemas['Session']>(`${apiUrl}/auth/signup`, body, {
    proxy: false,
  })
  await queryDatabase(databaseUrl, 'update users set email_verified_at = now() where id = $1', [
    data.user.id,
  ])
  const http = axios.create({
    baseURL: apiUrl,
    proxy: false,
    headers: { Authorization: `Bearer ${data.token}` },
  })
  return { http, user: data.user, token: data.token }
}

export async function postRecord(
  { http }: SeedClient,
  path: string,
  body: object,
): Promise<string> {
  return (await http.post<{ id: string }>(path, body)).data.id
}

export async function uploadDrawing(
  { http }: SeedClient,
  svg: string,
): Promise<Schemas['StoredFile']> {
  const bytes = await sharp(Buffer.from(svg)).jpeg().toBuffer()
  const form = new FormData()
  form.append('file', new Blob([new Uint8Array(bytes)]), 'drawing.jpg')
  return (await http.post<Schemas['StoredFile']>('/files', form)).data
}
