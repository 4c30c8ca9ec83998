/* Results and refusals that fill the page. */
.verdict,
.aside {
  text-align: center;
}
.aside {
  margin-top: 24px;
}
.verdict h1 {
  margin-bottom: 10px;
  font-size: 1.65rem;
}
.verdict p {
  font-size: 1.06rem;
}
.sign {
  display: flex;
  justify-content: center;
  width: 92px;
  height: 92px;
  margin: min(5vh, 44px) auto 32px;
  border-radius: 50%;
  font-size: 38px;
}
.good {
  background: var(--greenFill);
  color: var(--onButton);
  box-shadow: 0 0 0 12px var(--greenWash);
  font-size: 46px;
}
.good svg {
  stroke-width: 2.4;
}
.calm {
  background: var(--quietButton);
  color: var(--blue);
}
.muted {
  background: var(--track);
  color: var(--quiet);
}
dl {
  margin-top: 26px;
}
dl div {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 2px 16px;
  padding: 14px 0;
}
dl div + div {
  border-top: 1px solid var(--hairline);
}
dd {
  font-weight: 500;
}
@media (prefers-reduced-motion: no-preference) {
  .good {
    animation: arrive 0.25s ease-out;
  }
}
@keyframes arrive {
  from {
    transform: scale(0.6);
  }
}
