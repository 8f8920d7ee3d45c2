import {createSlice} from '@reduxjs/toolkit';

export const likesSlice = createSlice({
  name: 'likes',
  initialState: {},
  reducers: {},
});
