.phone {
  display: flex;
  flex-direction: column;
  height: clamp(700px, 100vh - 40px, 860px);
  padding: 0 10px;
  border-radius: 44px;
  background: #000000;
  box-shadow:
    0 0 0 2px #3a3a40,
    0 20px 50px rgb(0 0 0 / 22%);
}

/* The home indicator. */
.phone::after {
  content: '';
  width: 130px;
  height: 5px;
  margin: 12px auto;
  border-radius: 3px;
  background: #8e8e93;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 4px;
  height: 42px;
  padding: 2px 26px 0;
  color: #ffffff;
  font-weight: 600;
}

.status-bar time {
  flex: 1;
}

.phone-screen {
  position: relative;
  flex: 1;
  width: 390px;
  overflow: hidden;
  border-radius: 20px;
  background: light-dark(#ffffff, #000000);
}

.phone-screen iframe,
.biometric-prompt,
.home-screen {
  position: absolute;
  width: 100%;
  height: 100%;
  border: 0;
}

.biometric-prompt {
  display: grid;
  place-items: center;
}

.biometric-prompt p {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 14px;
  width: 152px;
  height: 152px;
  border-radius: 28px;
  background: #0b0b0f;
  box-shadow: 0 10px 40px rgb(0 0 0 / 35%);
  color: #ffffff;
  font-size: 16px;
  font-weight: 600;
  animation: appear 0.2s ease-out;
}

.biometric-prompt .icon {
  color: #5aa9ff;
  font-size: 60px;
}

.home-screen {
  display: grid;
  align-content: start;
  gap: 28px;
  padding: 112px 24px 0;
  background: linear-gradient(160deg, #1b3f8f, #5b3fa8 60%, #b0568f);
}

.app-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.5em;
  height: 2.5em;
  border-radius: 23%;
  background: var(--filled);
  color: #ffffff;
}

.launcher {
  display: grid;
  justify-self: start;
  gap: 6px;
  padding: 0;
  background: none;
  color: #ffffff;
  font-size: 12px;
  font-weight: 500;
}

.launcher .app-icon {
  font-size: 25px;
}

.widget {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 18px 10px;
  padding: 18px;
  border-radius: 22px;
  background: var(--card);
}

.widget h2 {
  display: flex;
  grid-column: 1 / -1;
  align-items: center;
  gap: 8px;
}

.widget .button {
  min-height: 48px;
  border-radius: 14px;
}

.notification {
  position: absolute;
  inset: 12px 10px auto;
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 14px;
  border-radius: 22px;
  background: var(--card);
  box-shadow: 0 8px 30px rgb(0 0 0 / 30%);
  font-size: 15px;
  text-align: left;
  animation: appear 0.25s ease-out;
}

.notification strong {
  display: block;
  font-weight: 600;
}

.toast {
  position: absolute;
  inset: 12px 12px auto;
  padding: 14px 16px;
  border-radius: 14px;
  background: #2c2c2e;
  color: #ffffff;
  font-weight: 500;
  text-align: center;
  pointer-events: none;
  animation: appear 0.2s ease-out;
}

@media (prefers-reduced-motion: no-preference) {
  @keyframes appear {
    from {
      opacity: 0;
      transform: scale(0.9);
    }
  }
}
