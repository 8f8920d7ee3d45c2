import type {PhotoPicker, PickerResult} from '../../src/lib/platform/types';

export class FakePhotoPicker implements PhotoPicker {
  result: PickerResult = ['file:///temporary/photo.jpg'];

  async takePhoto(): Promise<PickerResult> {
    return this.result;
  }

  async pickFromLibrary(): Promise<PickerResult> {
    return this.result;
  }
}
