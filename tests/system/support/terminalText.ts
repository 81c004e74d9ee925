export const CTRL_C = '\x03';
export const CTRL_D = '\x04';

export const WAITING_MESSAGE = /Approve on your phone, or press Enter/;
export const PASSWORD_PROMPT = /password( for \w+)?: /i;
