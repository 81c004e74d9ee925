<resources>
    <string name="action_label">Aktion</string>
    <string name="action_unlock">Entsperren</string>
    <string name="action_wake">Wecken</string>
    <string name="choose_another_computer">Auswählen</string>
    <string name="computer_label">Computer</string>
    <string name="computer_removed">Computer entfernt</string>
    <string name="default_computer">Standardcomputer</string>
    <string name="no_computers">Noch keine Computer</string>
    <string name="no_computers_hint">Noch keine Computer. Das Widget verwendet den ersten, den du in Unlatch koppelst.</string>
    <string name="notification_channel_name">Entsperranfragen</string>
    <string name="pair_computer">Jetzt koppeln</string>
    <string name="save_widget">Speichern</string>
    <string name="unlock_computer">Computer entsperren</string>
    <string name="unlock_named_computer">%1$s entsperren</string>
    <string name="unlock_request_body">Ein Computer wartet auf deine Freigabe.</string>
    <string name="unlock_request_title">Entsperranfrage</string>
    <string name="wake_named_computer">%1$s wecken</string>
    <string name="widget_description">Entsperre oder wecke einen Computer mit einem Tippen.</string>
    <string name="widget_name">Entsperren oder wecken</string>
</resources>
