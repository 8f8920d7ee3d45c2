import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** File URIs by photo id, for the photos of which this device has its own copy. */
export type LocalPhotosState = Record<string, string>;

const initialState: LocalPhotosState = {};

export const localPhotosSlice = createSlice({
  name: 'localPhotos',
  initialState,
  reducers: {
    photoImported: (
      state,
      {payload}: PayloadAction<{photoId: string; uri: string}>,
    ) => {
      state[payload.photoId] = payload.uri;
    },
  },
  selectors: {
    selectLocalPhotoUri: (state, photoId: string) => state[photoId],
  },
});

export const {photoImported} = localPhotosSlice.actions;
export const {selectLocalPhotoUri} = localPhotosSlice.selectors;
