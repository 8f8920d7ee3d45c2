import type {DownloadRequest, Sharing} from '../../src/lib/platform/types';

export class FakeSharing implements Sharing {
  readonly sharedImageNames: string[] = [];
  readonly sharedDownloads: DownloadRequest[] = [];

  async shareViewAsImage(_view: unknown, fileName: string): Promise<void> {
    this.sharedImageNames.push(fileName);
  }

  async shareDownload(request: DownloadRequest): Promise<void> {
    this.sharedDownloads.push(request);
  }

  async deleteSharedFiles(): Promise<void> {
    this.sharedImageNames.length = 0;
    this.sharedDownloads.length = 0;
  }
}
