import type { FastifyBaseLogger } from 'fastify';
import { sql, type RawBuilder } from 'kysely';
import pg from 'pg';

const CHANNEL_NAME = 'alliance_changed';
const RECONNECT_DELAY_MILLISECONDS = 1000;

/** An SQL expression that tells every server process, on commit, that `allianceId` has changed. */
export function notifyChange(allianceId: string): RawBuilder<unknown> {
  return sql`pg_notify(${CHANNEL_NAME}, ${allianceId})`;
}

interface ChangeHandlers {
  readonly onChange: (allianceId: string) => void;
  /** Notifications sent while the connection was down are lost. */
  readonly onReconnect: () => void;
}

/** Listens on a dedicated connection, and reconnects until `stop` is called. */
export class ChangeListener {
  private readonly databaseUrl: string;
  private readonly logger: FastifyBaseLogger;
  private readonly handlers: ChangeHandlers;
  private client?: pg.Client;
  private reconnectTimer?: NodeJS.Timeout;
  private isStopped = false;

  constructor(databaseUrl: string, logger: FastifyBaseLogger, handlers: ChangeHandlers) {
    this.databaseUrl = databaseUrl;
    this.logger = logger;
    this.handlers = handlers;
  }

  async start(): Promise<void> {
    const client = new pg.Client({ connectionString: this.databaseUrl, keepAlive: true });
    this.client = client;
    client.on('notification', ({ payload = '' }) => this.handlers.onChange(payload));
    client.on('error', (error) => this.logger.warn(error, 'The LISTEN connection failed'));
    client.on('end', () => this.scheduleReconnect());
    await client.connect();
    await client.query(`listen ${CHANNEL_NAME}`);
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    await this.client?.end();
  }

  private scheduleReconnect(): void {
    if (this.isStopped) return;
    clearTimeout(this.reconnectTimer);
    this.reconnectTimer = setTimeout(() => {
      this.start().then(this.handlers.onReconnect, () => this.scheduleReconnect());
    }, RECONNECT_DELAY_MILLISECONDS);
  }
}
