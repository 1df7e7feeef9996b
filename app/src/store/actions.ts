import { createAction } from '@reduxjs/toolkit';

/** Every slice that holds a user's data resets on this action. */
export const userDataErased = createAction('store/userDataErased');
