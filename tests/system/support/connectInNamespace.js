/** Connects to the host and port in the arguments, and sends the socket or the error code to the parent. */
const { connect } = require('node:net');

const [host, port] = process.argv.slice(2);
// A paused socket leaves the first bytes unread for the parent.
const socket = connect({ host, port, noDelay: true }).pause();
socket.on('connect', () => process.send('connected', socket));
socket.on('error', error => process.send(error.code));
