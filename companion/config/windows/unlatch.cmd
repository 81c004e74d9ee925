@"%ProgramW6432%\Unlatch\node.exe" "%ProgramW6432%\Unlatch\unlatch.js" %*
