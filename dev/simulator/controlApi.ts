import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { z } from 'zod';
import { renderBurnPng } from './burnPicture';
import {
  jobFaultSchema,
  laserOptionsSchema,
  pointSchema,
  uploadFaultSchema,
} from './options';
import type { VirtualLaser } from './VirtualLaser';

export const CONTROL_PATH = '/simulator/';

/** `POST /simulator/<method>` calls that method of the laser; the body is the JSON array of its arguments. */
const ARGUMENT_SCHEMAS = {
  configure: z.tuple([laserOptionsSchema.partial()]),
  powerOff: z.tuple([]),
  powerOn: z.tuple([]),
  powerCycle: z.tuple([]),
  goSilent: z.tuple([z.number()]),
  setReachable: z.tuple([z.boolean()]),
  dropConnections: z.tuple([]),
  failNextUpload: z.tuple([uploadFaultSchema]),
  failNextJob: z.tuple([jobFaultSchema, z.number().optional()]),
  rejectNextCommand: z.tuple([z.number()]),
  raiseAlarm: z.tuple([z.number()]),
  stallCard: z.tuple([z.number()]),
  moveHeadByHand: z.tuple([pointSchema]),
  sendUnsolicitedLine: z.tuple([z.string()]),
  runLineFromPanel: z.tuple([z.string()]),
  setDoorOpen: z.tuple([z.boolean()]),
  startJobFromPanel: z.tuple([z.string(), z.string()]),
  advanceMotion: z.tuple([z.number()]),
  finishMotion: z.tuple([]),
} satisfies Partial<Record<keyof VirtualLaser, z.ZodType>>;

function isMethodName(name: string): name is keyof typeof ARGUMENT_SCHEMAS {
  return Object.hasOwn(ARGUMENT_SCHEMAS, name);
}

/** Serves `GET state`, `GET burn.png` and the methods. It answers even while the laser is off. */
export async function handleControlRequest(
  laser: VirtualLaser,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const name = new URL(request.url ?? '', 'http://localhost').pathname.slice(
    CONTROL_PATH.length,
  );
  if (name === 'burn.png') {
    const png = await renderBurnPng(laser);
    response
      .writeHead(200, {
        'Content-Type': 'image/png',
        'Cache-Control': 'no-store',
      })
      .end(png);
  } else if (name === 'state') {
    sendJson(response, 200, describeLaser(laser));
  } else if (request.method === 'POST' && isMethodName(name)) {
    const hasBody = Number(request.headers['content-length']) > 0;
    const parsed = ARGUMENT_SCHEMAS[name].safeParse(
      hasBody ? await json(request).catch(() => null) : [],
    );
    if (parsed.success) {
      Reflect.apply(laser[name], laser, parsed.data);
      sendJson(response, 200, describeLaser(laser));
    } else {
      sendJson(response, 400, { error: z.prettifyError(parsed.error) });
    }
  } else {
    sendJson(response, 404, {
      get: ['state', 'burn.png'],
      post: Object.keys(ARGUMENT_SCHEMAS),
    });
  }
}

function describeLaser(laser: VirtualLaser) {
  const {
    state,
    headPosition,
    isBeamOn,
    openConnectionCount,
    options,
    records,
  } = laser;
  return {
    state,
    headPosition,
    isBeamOn,
    openConnectionCount,
    options,
    fileNames: laser.card.listFiles().map(file => file.name),
    jobs: records.jobs,
    receivedLines: records.receivedLines,
    linesDuringJob: records.linesDuringJob,
    burnSegmentCount: records.burnSegments.length,
    collisionCount: records.collisionCount,
  };
}

function sendJson(
  response: ServerResponse,
  status: number,
  value: object,
): void {
  response
    .writeHead(status, { 'Content-Type': 'application/json' })
    .end(JSON.stringify(value, null, 2));
}
