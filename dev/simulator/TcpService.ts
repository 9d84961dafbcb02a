import type { LaserSocket, SocketListeners } from '../../src/laser/transport';
import { Connection } from './Connection';
import type { Controller } from './Controller';
import type { Hardware } from './Hardware';
import type { Client } from './SdJob';

export interface TcpHost {
  /** Brings the motion up to date, then runs `action` unless the power is off. */
  useController(action: (controller: Controller) => void): void;
}

/** The raw TCP port: admits clients by the family's rules, and splits their bytes into commands. */
export class TcpService implements Client {
  /** The error with which the next line is refused. */
  nextErrorCode: number | null = null;
  private readonly hardware: Hardware;
  private readonly host: TcpHost;
  private readonly connections = new Set<Connection>();
  private pauseCount = 0;

  constructor(hardware: Hardware, host: TcpHost) {
    this.hardware = hardware;
    this.host = host;
  }

  get openConnectionCount(): number {
    return this.connections.size;
  }

  sendLines(...lines: string[]): void {
    this.connections.forEach(connection => connection.sendLines(...lines));
  }

  /** Throws when the connection is refused. */
  accept(listeners: SocketListeners): LaserSocket {
    const { family, options, records } = this.hardware;
    const isOccupied =
      this.connections.size > 0 && family.secondClient !== 'accepted';
    if (isOccupied && family.secondClient === 'refused') {
      throw new Error('ECONNREFUSED: the laser already has a TCP client');
    }
    const connection = new Connection(listeners, options);
    if (isOccupied) {
      connection.close('laser');
    } else {
      records.connectionCount += 1;
      this.connections.add(connection);
      connection.setPaused(this.pauseCount > 0);
      this.endJobOnConnectionChange();
      this.host.useController(({ statusReporter }) =>
        statusReporter.announceOverrides(),
      );
      if (family.hasConnectBanner) {
        connection.sendLines('', family.banner);
      }
    }
    return {
      write: bytes => {
        connection.unreadText += Buffer.from(bytes).toString('latin1');
        this.readInput(connection);
      },
      close: () => this.closeConnection(connection, 'client'),
    };
  }

  dropConnections(): void {
    this.connections.forEach(connection =>
      this.closeConnection(connection, 'laser'),
    );
  }

  /** Delays traffic in both directions until the returned function is called. */
  pauseTraffic(): () => void {
    this.changePauseCount(1);
    return () => this.changePauseCount(-1);
  }

  recordHttpCommand(): void {
    this.connections.forEach(connection => {
      connection.hasSeenHttpCommand = true;
    });
  }

  private changePauseCount(change: number): void {
    this.pauseCount += change;
    this.connections.forEach(connection => {
      connection.setPaused(this.pauseCount > 0);
      this.readInput(connection);
    });
  }

  private closeConnection(
    connection: Connection,
    initiator: 'laser' | 'client',
  ): void {
    connection.close(initiator);
    if (this.connections.delete(connection)) {
      this.endJobOnConnectionChange();
    }
  }

  private endJobOnConnectionChange(): void {
    this.host.useController(controller => {
      const client = controller.job?.client;
      const isUnprotected =
        client instanceof Connection && !client.hasSeenHttpCommand;
      if (this.hardware.family.isJobEndedByConnectionChange && isUnprotected) {
        controller.abandonFile();
      }
    });
  }

  private readInput(connection: Connection): void {
    if (this.pauseCount > 0 || !this.connections.has(connection)) {
      return;
    }
    const text = connection.unreadText;
    connection.unreadText = '';
    this.host.useController(controller => {
      this.hardware.records.receivedText += text;
      // A reset empties the input buffer, which includes the text that arrived right behind it.
      let isDiscardingText = false;
      for (const character of text) {
        if (character === '\x18') {
          isDiscardingText = true;
          connection.partialLine = '';
        }
        if (
          !controller.receiveRealtimeByte(character, connection) &&
          !isDiscardingText
        ) {
          this.readTextCharacter(controller, connection, character);
        }
      }
    });
  }

  private readTextCharacter(
    controller: Controller,
    connection: Connection,
    character: string,
  ): void {
    const { family, records } = this.hardware;
    if (
      family.isJobEndedByConnectionChange &&
      controller.job?.client !== connection
    ) {
      controller.abandonFile();
    }
    if (
      character !== '\n' &&
      !(character === '\r' && family.isCarriageReturnALineEnd)
    ) {
      connection.partialLine += character;
      return;
    }
    const line = connection.partialLine;
    connection.partialLine = '';
    records.receivedLines.push(line);
    if (controller.job) {
      records.linesDuringJob.push(line);
    }
    if (this.nextErrorCode === null) {
      controller.receiveLine(line, connection);
    } else {
      connection.sendLines(`error:${this.nextErrorCode}`);
      this.nextErrorCode = null;
    }
  }
}
