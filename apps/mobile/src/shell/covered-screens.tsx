import { Fragment } from 'react';

// A phone's navigators neither draw a covered screen nor lay it out again.
export const STACK_OPTIONS = {};
export const Coverable = Fragment;
