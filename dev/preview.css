.picker {
    position: relative;
}
.picker input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    padding: 0;
    border: 0;
    opacity: 0;
    cursor: pointer;
}
#root * {
    scrollbar-width: none;
}
.panel {
    display: none;
}

/* On a wide window the document itself is the phone, so that sheets and insets stay inside it. */
@media (min-width: 800px) {
    html {
        width: 390px;
        height: min(844px, 100vh - 32px) !important;
        margin: 16px 0 0 calc(50vw - 390px);
        overflow: hidden;
        background: #16242a;
    }
    body {
        overflow: visible !important;
        transform: translateZ(0);
        box-shadow: 0 0 0 8px #000;
        border-radius: 2px;
    }
    #root {
        overflow: hidden;
        position: relative;
    }
    .panel {
        display: block;
        position: absolute;
        top: 0;
        left: calc(100% + 32px);
        width: 350px;
        height: 100%;
        overflow-y: auto;
        font:
            13px/1.4 system-ui,
            sans-serif;
        color: #e4ecea;
        color-scheme: dark;
    }
}

.panel fieldset {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 6px 10px;
    min-width: 0;
    margin: 0 0 10px;
    border: 1px solid #4b626b;
    border-radius: 8px;
}
.panel legend {
    font-weight: 700;
    color: #78dbc8;
}
.panel button {
    min-height: 28px;
}
.panel input {
    max-width: 100%;
}
.panel p,
.panel ol {
    width: 100%;
    margin: 0;
}
