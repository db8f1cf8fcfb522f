<resources>
    <string name="share_target_label">Inserat importieren</string>
</resources>
