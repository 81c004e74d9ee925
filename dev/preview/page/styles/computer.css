.computer-screen {
  --control: rgb(255 255 255 / 16%);
  display: flex;
  align-items: center;
  gap: 24px;
  min-height: 168px;
  padding: 12px 20px;
  border-radius: 12px;
  background: linear-gradient(140deg, #15171d, #2a2e3a);
  color: #ffffff;
}

.computer-screen[data-tone='locked'] {
  background: linear-gradient(140deg, #141c45, #43307f);
}

.computer-screen[data-tone='unlocked'] {
  background: linear-gradient(140deg, #0b3d33, #14703f);
}

.computer-screen > .icon {
  margin-left: 16px;
  padding: 24px;
  border-radius: 50%;
  background: var(--control);
  font-size: 44px;
}

.computer-screen > img {
  width: 144px;
  height: 144px;
  border-radius: 8px;
}

.computer-screen h3 {
  font-size: 24px;
}

.computer-screen p {
  color: rgb(255 255 255 / 82%);
}

.computer-screen .button {
  margin: 14px 8px 0 0;
  padding-inline: 16px;
}

.request-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(124px, 1fr));
  gap: 8px;
}

.request-grid .button {
  padding: 0;
}
