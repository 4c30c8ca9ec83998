/* The form: fields, suggestions, one-tap people and the countdown. */
.group {
  font-weight: 600;
}
label {
  display: block;
  margin: 18px 0 7px;
  font-weight: 600;
}
label span {
  color: var(--quiet);
  font-weight: 400;
}
input {
  width: 100%;
  min-height: 54px;
  padding: 10px 16px;
  border: 1px solid var(--hairline);
  border-radius: 12px;
  background: var(--input);
  color: inherit;
  font: inherit;
  font-size: 1.15rem;
  scroll-margin: 48px;
}
input:focus {
  outline: 2px solid var(--blue);
  outline-offset: -1px;
  background: var(--card);
}
input[aria-invalid] {
  outline: 2px solid var(--red);
  outline-offset: -1px;
}
#code {
  font-weight: 700;
  letter-spacing: 0.14em;
  text-transform: uppercase;
}
#contact {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(9.5rem, 100%), 1fr));
  gap: 0 10px;
}
#contact:has(.error) {
  display: block;
}
.error {
  margin-top: 7px;
  color: var(--red);
  font-weight: 500;
}
#suggestions {
  margin-top: 8px;
  padding: 0;
  overflow: hidden;
  border: 1px solid var(--hairline);
}
li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 10px;
  min-height: 54px;
  padding: 8px 16px;
  font-size: 1.1rem;
  cursor: pointer;
}
li + li {
  border-top: 1px solid var(--hairline);
}
li svg {
  color: var(--blue);
}
li:active,
li[aria-selected='true'] {
  background: var(--input);
  box-shadow: inset 4px 0 var(--blue);
}
.tag {
  padding: 2px 8px;
  border-radius: 6px;
  background: var(--track);
  color: var(--text);
  font-size: 0.85rem;
  font-weight: 500;
}
.tag:empty {
  display: none;
}
bdi {
  max-width: calc(100% - 1.25em - 11px);
}
.person {
  flex-wrap: wrap;
  row-gap: 4px;
  justify-content: flex-start;
  min-height: 60px;
  margin-top: 10px;
  font-size: 1.15rem;
  text-align: start;
}
.present {
  background: var(--greenWash);
  color: var(--green);
}
.state {
  flex: none;
  margin-left: auto;
}
.divider {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-top: 8px;
  color: var(--quiet);
  font-size: 1rem;
  font-weight: 400;
}
.divider::before,
.divider::after {
  content: '';
  flex: 1;
  border-top: 1px solid var(--hairline);
}
.notice {
  margin-top: 18px;
  padding: 16px;
  border-radius: 14px;
  background: var(--quietButton);
  font-variant-numeric: tabular-nums;
}
.notice h2 {
  margin: 0 0 4px;
  color: var(--blue);
}
