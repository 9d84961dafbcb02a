import type { HttpResponse } from '../../src/laser/transport';
import {
  createListingResponse,
  createNoCardResponse,
  createStatusResponse,
} from './cardListing';
import type { Controller } from './Controller';
import type { Hardware } from './Hardware';
import { parseUploadForm, type UploadForm } from './multipart';
import type { UploadFault } from './options';
import { getFileName } from './SdCard';
import type { TcpService } from './TcpService';
import { waitForAbort, waitForTimeout } from './waiting';

const PORTAL_PAGE: HttpResponse = {
  status: 200,
  body: '<html><body>Captive Portal</body></html>',
};
const NOT_FOUND: HttpResponse = { status: 404, body: 'Not found' };

export interface IncomingRequest {
  method: string;
  /** Path and query. */
  url: string;
  /** By lower-case name. */
  headers: Record<string, string | undefined>;
  body: AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
  /** Aborts when the client goes away. */
  signal: AbortSignal;
}

export interface HttpHost {
  /** Resolves once the laser answers the network; rejects when it is unreachable or `signal` aborts. */
  waitForNetwork(signal: AbortSignal): Promise<Controller>;
  powerOff(): void;
}

/** The firmware's web server. A rejection stands for a connection that closed without a response. */
export class HttpService {
  nextUploadFault: UploadFault | null = null;
  private readonly hardware: Hardware;
  private readonly tcp: TcpService;
  private readonly host: HttpHost;

  constructor(hardware: Hardware, tcp: TcpService, host: HttpHost) {
    this.hardware = hardware;
    this.tcp = tcp;
    this.host = host;
  }

  async handleRequest(request: IncomingRequest): Promise<HttpResponse> {
    const controller = await this.host.waitForNetwork(request.signal);
    const { records, family } = this.hardware;
    const { pathname, searchParams } = new URL(request.url, 'http://localhost');
    records.httpRequests.push(`${request.method} ${request.url}`);
    if (controller.job) {
      records.httpRequestsDuringJob.push(`${request.method} ${request.url}`);
    }
    if (pathname === '/upload') {
      return request.method === 'POST'
        ? this.receiveUpload(controller, request, searchParams)
        : this.manageFiles(controller, searchParams);
    }
    if (pathname === '/command') {
      return this.runCommand(controller, searchParams);
    }
    return family.hasCaptivePortal ? PORTAL_PAGE : NOT_FOUND;
  }

  private runCommand(
    { machine, job }: Controller,
    query: URLSearchParams,
  ): HttpResponse {
    const { firmwareInfo, isFirmwareInfoRefusedInMotion } =
      this.hardware.family;
    if (!job) {
      this.tcp.recordHttpCommand();
    }
    if (isFirmwareInfoRefusedInMotion && machine.canAdvance) {
      return { status: 503, body: 'Try again when not moving\n' };
    }
    const command = query.get('plain') ?? query.get('commandText');
    return {
      status: 200,
      body: command === '[ESP800]' && firmwareInfo ? firmwareInfo : 'Error',
    };
  }

  private manageFiles(
    { job }: Controller,
    query: URLSearchParams,
  ): HttpResponse {
    const { family, options, card } = this.hardware;
    if (family.isCardLockedByJob && job?.isFileOpen) {
      return createStatusResponse('Busy');
    }
    if (!options.hasCard) {
      return createNoCardResponse(this.hardware);
    }
    if (query.get('action') !== 'delete') {
      return createListingResponse(this.hardware, family.okStatus);
    }
    const fileName = query.get('filename') ?? '';
    const result = card.deleteFile(fileName) ? 'deleted' : 'does not exist!';
    return createListingResponse(this.hardware, `${fileName} ${result}`);
  }

  private async receiveUpload(
    controller: Controller,
    request: IncomingRequest,
    query: URLSearchParams,
  ): Promise<HttpResponse> {
    const { family, records, options } = this.hardware;
    if (controller.job) {
      records.uploadsDuringJob.push(request.url);
      if (family.isCardLockedByJob && controller.job.isFileOpen) {
        controller.abandonFile();
        throw new Error('ECONNRESET: upload during a job');
      }
    }
    const fault = this.nextUploadFault;
    this.nextUploadFault = null;
    const resumeTcp = family.isTcpBlockedByUpload
      ? this.tcp.pauseTraffic()
      : undefined;
    const body = await this.readBody(controller, request, fault).finally(
      resumeTcp,
    );
    if (!options.hasCard) {
      return createNoCardResponse(this.hardware);
    }
    const form = parseUploadForm(request.headers, body, family);
    if (!form) {
      return createListingResponse(this.hardware, family.okStatus);
    }
    const response = fault
      ? this.storeWithFault(form, fault)
      : this.storeFile(form, query);
    const isStored =
      this.hardware.card.readFile(form.filePath) === form.text &&
      !fault &&
      response.body.includes(`"status":"${family.okStatus}"`);
    records.uploads.push({
      fileName: getFileName(form.filePath),
      text: form.text,
      isStored,
    });
    return response;
  }

  private async readBody(
    controller: Controller,
    request: IncomingRequest,
    fault: UploadFault | null,
  ): Promise<string> {
    const faultOffset = Number(request.headers['content-length']) / 2;
    let body = '';
    for await (const chunk of request.body) {
      body += Buffer.from(chunk).toString('latin1');
      const { uploadBytesPerSecond } = this.hardware.options;
      if (uploadBytesPerSecond) {
        await waitForTimeout(
          (1000 * chunk.length) / uploadBytesPerSecond,
          request.signal,
        );
      }
      if (body.length >= faultOffset) {
        await this.interruptBody(fault, request.signal);
      }
      if ((await this.host.waitForNetwork(request.signal)) !== controller) {
        throw new Error('ECONNRESET: the laser restarted during the upload');
      }
    }
    return body;
  }

  private async interruptBody(
    fault: UploadFault | null,
    signal: AbortSignal,
  ): Promise<void> {
    if (fault === 'disconnect') {
      throw new Error('ECONNRESET: injected upload fault');
    }
    if (fault === 'powerOff') {
      this.host.powerOff();
    }
    if (fault === 'stall') {
      await waitForAbort(signal);
    }
  }

  private storeWithFault(
    { filePath, text }: UploadForm,
    fault: UploadFault,
  ): HttpResponse {
    const { card, family } = this.hardware;
    card.deleteFile(filePath);
    switch (fault) {
      case 'serverError':
        return { status: 500, body: 'Internal Server Error' };
      case 'htmlPage':
        return PORTAL_PAGE;
      case 'truncate':
        card.writeFile(filePath, text.slice(0, text.length / 2));
        return createListingResponse(this.hardware, family.okStatus);
      default:
        return createListingResponse(
          this.hardware,
          fault === 'discard' ? family.okStatus : fault,
        );
    }
  }

  private storeFile(
    { fields, filePath, text }: UploadForm,
    query: URLSearchParams,
  ): HttpResponse {
    const { card, family, options } = this.hardware;
    card.deleteFile(filePath);
    if (card.usedByteCount + text.length > options.cardCapacityBytes) {
      return createListingResponse(this.hardware, family.cardFullStatus);
    }
    const sizeSource = { field: fields, query, none: undefined }[
      family.uploadSizeSource
    ];
    const isMismatched =
      Number(sizeSource?.get(`${filePath}S`) ?? text.length) !== text.length;
    if (!isMismatched || family.isMismatchedUploadKept) {
      card.writeFile(filePath, text);
    }
    return createListingResponse(
      this.hardware,
      isMismatched ? 'Upload failed' : family.okStatus,
    );
  }
}
