/** A photo's frame in points, relative to the page's top left corner. */
export interface PhotoSlot {
  photoId: string;
  frame: {top: number; left: number; width: number; height: number};
}

export interface PageLayout {
  height: number;
  photoSlots: PhotoSlot[];
}

export type PageMessage =
  | ({type: 'layout'} & PageLayout)
  | {type: 'linkPress'; url: string}
  | {type: 'photoPress'; photoId: string};

/** The only script of an article page. It is a constant, and posts each `PageMessage` as JSON. */
export const PAGE_SCRIPT = `(() => {
  const sendMessage = message =>
    window.ReactNativeWebView.postMessage(JSON.stringify(message));

  const measurePhotoSlot = button => {
    const {top, left, width, height} = button.getBoundingClientRect();
    return {photoId: button.value, frame: {top, left, width, height}};
  };

  const sendLayout = () => {
    // A page on a covered screen can have no size; its last layout remains valid.
    if (document.body.offsetWidth > 0) {
      sendMessage({
        type: 'layout',
        height: Math.ceil(document.body.getBoundingClientRect().height),
        photoSlots: Array.from(document.querySelectorAll('button'), measurePhotoSlot),
      });
    }
  };

  document.addEventListener('click', event => {
    event.preventDefault();
    const link = event.target.closest('a');
    if (link) {
      sendMessage({type: 'linkPress', url: link.href});
    } else if (event.target.matches('button')) {
      sendMessage({type: 'photoPress', photoId: event.target.value});
    }
  });

  new ResizeObserver(sendLayout).observe(document.body);
  sendLayout();
})();`;
