import type { Controller } from './Controller';
import { interpretJog, interpretLine } from './gcodeInterpreter';
import { ERROR, GrblError } from './gcodeParser';
import { getFileName } from './SdCard';
import { SdJob, type Client } from './SdJob';
import { formatSettings, readSetting, writeSetting } from './settings';

/** Executes one line from a client and answers it. */
export function executeCommand(
  controller: Controller,
  rawLine: string,
  client: Client,
): void {
  const line = rawLine.trim();
  try {
    if (line === '') {
      controller.repeatedErrorCode = null;
      client.sendLines('ok');
    } else if (line.startsWith('$') || line.startsWith('[')) {
      executeSystemCommand(controller, line, client);
    } else {
      executeGcode(controller, line, client);
    }
  } catch (error) {
    if (!(error instanceof GrblError)) {
      throw error;
    }
    client.sendLines(`error:${error.code}`);
  }
}

function executeGcode(
  { machine, hardware, repeatedErrorCode }: Controller,
  line: string,
  client: Client,
): void {
  if (machine.state === 'Alarm' || machine.state === 'Jog') {
    throw new GrblError(ERROR.locked);
  }
  if (repeatedErrorCode !== null) {
    throw new GrblError(repeatedErrorCode);
  }
  const instruction = interpretLine(line, machine.modalState, hardware.options);
  machine.executeInstruction(instruction, 'command', () =>
    client.sendLines('ok'),
  );
}

function executeSystemCommand(
  controller: Controller,
  line: string,
  client: Client,
): void {
  const { machine, hardware } = controller;
  const runPath = hardware.family.runPattern.exec(line)?.[1];
  const acknowledge = () => client.sendLines('ok');
  if (runPath !== undefined) {
    runFile(controller, runPath, client);
  } else if (/^\$J=/i.test(line)) {
    assertState(controller, 'Idle', 'Jog');
    machine.executeInstruction(
      interpretJog(line.slice(3), machine.modalState, hardware.options),
      'jog',
      acknowledge,
    );
  } else if (/^\$H$/i.test(line)) {
    if (!hardware.options.homingCorner) {
      throw new GrblError(ERROR.homingDisabled);
    }
    assertState(controller, 'Idle', 'Alarm');
    machine.startHoming(acknowledge);
  } else {
    client.sendLines(...executeImmediateCommand(controller, line));
  }
}

/** Returns the whole reply. */
function executeImmediateCommand(
  controller: Controller,
  line: string,
): string[] {
  const { machine, hardware, statusReporter } = controller;
  const { motion, units, distance, spindle, feedMmPerMin, s, g92Offset } =
    machine.modalState;
  const command = line.toUpperCase();
  if (command === '$G') {
    return [
      `[GC:${motion} G54 G17 ${units} ${distance} G94 ${spindle} M9 T0 F${feedMmPerMin} S${s}]`,
      'ok',
    ];
  }
  if (command === '$X') {
    const { isLockedAtPowerOn, homingCorner } = hardware.options;
    const isHomingDue = isLockedAtPowerOn && homingCorner && !machine.isHomed;
    if (isHomingDue && hardware.family.requiresHomingToUnlock) {
      throw new GrblError(ERROR.homingRequired);
    }
    const messages = machine.isAlarmed ? ['[MSG:Caution: Unlocked]'] : [];
    machine.isAlarmed = false;
    return [...messages, 'ok'];
  }
  assertState(controller, 'Idle', 'Alarm');
  switch (command) {
    case '$I':
    case '$I+':
      return [
        ...hardware.family.getBuildInfo(hardware.plannerBlockCount),
        'ok',
      ];
    case '$$':
      return [...formatSettings(hardware), 'ok'];
    case '$#':
      return [
        `[G54:${statusReporter.formatPoint(hardware.options.workOffset)}]`,
        `[G92:${statusReporter.formatPoint(g92Offset)}]`,
        'ok',
      ];
    default:
      return (
        executeCardCommand(controller, line) ??
        executeSettingCommand(controller, line)
      );
  }
}

/** Returns null when `line` neither lists nor deletes. */
function executeCardCommand(
  { hardware }: Controller,
  line: string,
): string[] | null {
  const { family, card, options } = hardware;
  const deletePath = family.deletePattern.exec(line)?.[1];
  if (deletePath === undefined && !family.listPattern.test(line)) {
    return null;
  }
  if (!options.hasCard) {
    return family.noCardReply;
  }
  if (deletePath !== undefined) {
    return card.deleteFile(deletePath)
      ? ['ok']
      : family.missingFileReply.slice(-1);
  }
  const files = card
    .listFiles()
    .filter(({ name }) => family.listedNamePattern.test(name));
  return [
    ...files.map(({ name, text }) => `[FILE:/${name}|SIZE:${text.length}]`),
    'ok',
  ];
}

function executeSettingCommand(
  { hardware }: Controller,
  line: string,
): string[] {
  const [name, value] = line.slice(1).split('=');
  if (value === undefined) {
    return [readSetting(hardware, name), 'ok'];
  }
  writeSetting(hardware, name, value);
  return ['ok'];
}

export function runFile(
  controller: Controller,
  path: string,
  client: Client,
): void {
  const { family, card, options, records } = controller.hardware;
  const { state } = controller.machine;
  const text = card.readFile(path);
  if (state === 'Alarm') {
    client.sendLines(...family.runInAlarmReply);
  } else if (state !== 'Idle' && family.runInMotionReply) {
    client.sendLines(...family.runInMotionReply);
  } else if (!options.hasCard) {
    client.sendLines(...family.noCardReply);
  } else if (text === undefined) {
    client.sendLines(...family.missingFileReply);
  } else {
    if (controller.job) {
      controller.job.record.outcome = 'incomplete';
    }
    controller.job = new SdJob(
      getFileName(path),
      text,
      client,
      controller.host.takeJobFault(),
    );
    records.jobs.push(controller.job.record);
    if (family.runReply === 'statusReport') {
      client.sendLines(
        ...controller.statusReporter.createReport(controller.job),
        '',
      );
    } else if (family.runReply === 'ok') {
      client.sendLines('ok');
    }
    controller.statusReporter.announceOverrides();
  }
}

function assertState(
  { machine }: Controller,
  ...allowedStates: string[]
): void {
  if (!allowedStates.includes(machine.state)) {
    throw new GrblError(ERROR.notIdle);
  }
}
