.lock-screen {
    display: flex;
    flex-direction: column;
    gap: 6px;
    width: 100%;
}
.lock-screen article {
    display: flex;
    flex-wrap: wrap;
    gap: 2px 8px;
    padding: 8px 10px;
    border-radius: 12px;
    background: #264653;
}
.lock-screen.locked {
    position: fixed;
    inset: 0;
    z-index: 10000;
    box-sizing: border-box;
    padding: 80px 14px;
    font-size: 16px;
    background: #0d171b;
}
.lock-screen time {
    margin-bottom: 40px;
    font-size: 64px;
    text-align: center;
}
