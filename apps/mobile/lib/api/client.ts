import type { operations } from './generated/schema';
import type { Transport } from './transport';

const FILE_TIMEOUT_MS = 120_000;

type JsonContent<Body> = { content: { 'application/json': Body } };

type RequestBody<Id extends keyof operations> = operations[Id] extends { requestBody: JsonContent<infer Body> }
  ? Body
  : void;

type ResponseBody<Id extends keyof operations> = operations[Id]['responses'] extends { 200: JsonContent<infer Body> }
  ? Body
  : void;

type JsonOperationId =
  | 'getFeatures'
  | 'requestMagicLink'
  | 'redeemMagicLink'
  | 'signInWithApple'
  | 'logOut'
  | 'getAccount'
  | 'updateAccount'
  | 'deleteAccount'
  | 'createOwnCard'
  | 'replaceOwnCardLink'
  | 'createWalletPassLink'
  | 'pushChanges'
  | 'extractCapture'
  | 'interpretMessage'
  | 'selectContacts'
  | 'draftFeedback';

type JsonOperations = { [Id in JsonOperationId]: (body: RequestBody<Id>) => Promise<ResponseBody<Id>> };

export interface ImageAddress {
  contactId: string;
  fileName: string;
}

export interface ApiClient extends JsonOperations {
  pullChanges(after: string | undefined): Promise<ResponseBody<'pullChanges'>>;
  uploadImage(address: ImageAddress, bytes: ArrayBuffer): Promise<void>;
  downloadImage(address: ImageAddress): Promise<ArrayBuffer>;
  downloadExport(format: 'contacts' | 'archive'): Promise<ArrayBuffer>;
}

function buildImagePath({ contactId, fileName }: ImageAddress): string {
  return `/contacts/${contactId}/images/${fileName}`;
}

export function createApiClient(transport: Transport): ApiClient {
  function postPublic<Output>(url: string, data: unknown): Promise<Output> {
    return transport.sendPublic({ method: 'post', url, data });
  }

  function postAsOwner<Output>(url: string, data?: unknown): Promise<Output> {
    return transport.sendAsOwner({ method: 'post', url, data });
  }

  function downloadFile(url: string): Promise<ArrayBuffer> {
    return transport.sendAsOwner({ url, responseType: 'arraybuffer', timeout: FILE_TIMEOUT_MS });
  }

  return {
    getFeatures: () => transport.sendPublic({ url: '/features' }),
    requestMagicLink: (body) => postPublic('/auth/magic', body),
    redeemMagicLink: (body) => postPublic('/auth/magic/redeem', body),
    signInWithApple: (body) => postPublic('/auth/apple', body),
    logOut: () => postAsOwner('/auth/logout'),

    getAccount: () => transport.sendAsOwner({ url: '/account' }),
    updateAccount: (data) => transport.sendAsOwner({ method: 'patch', url: '/account', data }),
    deleteAccount: () => transport.sendAsOwner({ method: 'delete', url: '/account' }),
    downloadExport: (format) => downloadFile(`/account/export/${format}`),

    createOwnCard: (body) => postAsOwner('/own-card', body),
    replaceOwnCardLink: () => postAsOwner('/own-card/link'),
    createWalletPassLink: () => postAsOwner('/own-card/pass-link'),

    pushChanges: (body) => postAsOwner('/sync/changes', body),
    pullChanges: (after) => transport.sendAsOwner({ url: '/sync/changes', params: { after } }),
    downloadImage: (address) => downloadFile(buildImagePath(address)),
    uploadImage: (address, bytes) =>
      transport.sendAsOwner({
        method: 'put',
        url: buildImagePath(address),
        data: bytes,
        headers: { 'Content-Type': 'image/jpeg' },
        timeout: FILE_TIMEOUT_MS,
      }),

    extractCapture: (body) => postAsOwner('/ai/extract-capture', body),
    interpretMessage: (body) => postAsOwner('/ai/interpret-message', body),
    selectContacts: (body) => postAsOwner('/ai/select-contacts', body),
    draftFeedback: (body) => postAsOwner('/ai/draft-feedback', body),
  };
}
