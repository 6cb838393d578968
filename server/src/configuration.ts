import envSchema from 'env-schema'
import Type, { type Static } from 'typebox'

const DatabaseSettings = Type.Object({
  DATABASE_URL: Type.String({ pattern: '^postgres(ql)?://' }),
})

const Settings = Type.Object({
  ...DatabaseSettings.properties,
  NODE_ENV: Type.Enum(['production', 'development', 'test'], { default: 'production' }),
  HOST: Type.String({ default: '0.0.0.0' }),
  PORT: Type.Integer({ minimum: 0, maximum: 65535, default: 3000 }),
  PUBLIC_URL: Type.String({ pattern: '^https?://.*[^/]$' }),
  SMTP_URL: Type.String({ pattern: '^smtps?://' }),
  MAIL_FROM: Type.Optional(Type.String({ minLength: 3 })),
  STORAGE_DIRECTORY: Type.String({ minLength: 1 }),
  TLS_CERTIFICATE_FILE: Type.Optional(Type.String({ minLength: 1 })),
  TLS_KEY_FILE: Type.Optional(Type.String({ minLength: 1 })),
  TRUSTED_PROXIES: Type.Optional(Type.String({ minLength: 1 })),
  CORS_ORIGINS: Type.Optional(Type.String({ minLength: 1 })),
  EXTRACTION_WORKER_COUNT: Type.Integer({ minimum: 1, maximum: 64, default: 2 }),
  LOG_LEVEL: Type.Enum(['silent', 'error', 'warn', 'info', 'debug'], { default: 'info' }),
})

export type Configuration = Static<typeof Settings>

function assertEncryptedTransport(configuration: Configuration): void {
  const { PUBLIC_URL, TLS_CERTIFICATE_FILE, TLS_KEY_FILE, TRUSTED_PROXIES } = configuration
  if (!PUBLIC_URL.startsWith('https://')) {
    throw new Error(`PUBLIC_URL must start with https:// in production; received ${PUBLIC_URL}`)
  }
  if (!(TLS_CERTIFICATE_FILE && TLS_KEY_FILE) && !TRUSTED_PROXIES) {
    throw new Error('Production requires TLS_CERTIFICATE_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES')
  }
}

export function readConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  const configuration = envSchema<Configuration>({
    schema: Settings,
    data: environment,
    env: false,
  })
  if (!configuration.TLS_CERTIFICATE_FILE !== !configuration.TLS_KEY_FILE) {
    throw new Error('TLS_CERTIFICATE_FILE and TLS_KEY_FILE must be set together')
  }
  if (configuration.NODE_ENV === 'production') assertEncryptedTransport(configuration)
  return configuration
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return envSchema<Static<typeof DatabaseSettings>>({
    schema: DatabaseSettings,
    data: environment,
    env: false,
  }).DATABASE_URL
}
